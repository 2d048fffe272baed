appId: app.laneside
name: A muted team stays muted across a restart
---
- runFlow: steps/launch.yaml
- runFlow: steps/sign-up-and-follow.yaml
- openLink: laneside://account/notifications
- assertVisible: Quiet hours.*
- scrollUntilVisible:
    element: Sample Wolves, All alerts
- tapOn: Sample Wolves, All alerts
- tapOn: Muted
- stopApp
- openLink: laneside://account/notifications
- scrollUntilVisible:
    element: Sample Wolves, Muted
