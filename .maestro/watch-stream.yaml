appId: app.laneside
name: A guest watches a live match
---
- runFlow: steps/launch.yaml
- tapOn: .*, Live, .*
- tapOn: Watch.*
- extendedWaitUntil:
    notVisible: Loading the stream
    timeout: 20000
- assertNotVisible: Couldn't play the stream
