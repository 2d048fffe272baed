appId: app.laneside
name: A new account keeps its favourite across a restart
---
- runFlow: steps/launch.yaml
- runFlow: steps/sign-up-and-follow.yaml
- stopApp
- openLink: laneside://favourites
- assertVisible: Sample Wolves.*
