appId: app.laneside
name: The first launch asks once, and hides results when asked to
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Do you watch matches later\?
    timeout: 60000
- tapOn: Hide results.*
- tapOn: 'Next: pick your teams'
- tapOn: Sample Wolves
- tapOn: Follow 1 team
- tapOn: Not now
- launchApp
- extendedWaitUntil:
    visible: .*score hidden.*
    timeout: 60000
- assertNotVisible: Do you watch matches later\?
