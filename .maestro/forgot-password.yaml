appId: app.laneside
name: A guest asks for a password reset link
---
- runFlow: steps/launch.yaml
- openLink: laneside://teams/101
- tapOn: Add Sample Wolves to favourites
- tapOn: Email
- inputRandomEmail
- tapOn: Forgot password\?
- assertVisible: Check your email
