appId: app.laneside
name: A user deletes their account
---
- runFlow: steps/launch.yaml
- runFlow: steps/sign-up-and-follow.yaml
- openLink: laneside://account
- scrollUntilVisible:
    element: Delete account
- tapOn: Delete account
- tapOn: Type DELETE to confirm
- inputText: DELETE
- tapOn:
    text: Delete account
    below: Delete your account\?
- assertVisible: Your account has been deleted
