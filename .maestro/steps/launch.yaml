appId: app.laneside
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Live now
    timeout: 60000
