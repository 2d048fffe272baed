appId: app.laneside
name: A guest plays a game of a finished series
---
- runFlow: steps/launch.yaml
- runFlow: steps/open-result.yaml
- tapOn: Watch the replay
- tapOn: Play game 1
- extendedWaitUntil:
    notVisible: Loading the replay
    timeout: 20000
- assertNotVisible: Couldn't play the replay
- assertVisible: Next game
