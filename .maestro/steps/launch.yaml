appId: app.laneside
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Do you watch matches later\?
    timeout: 60000
- tapOn: Skip
- assertVisible: Who do you follow\?
- tapOn: Skip
- extendedWaitUntil:
    visible: Live now
    timeout: 60000
