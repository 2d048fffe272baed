# Stars Sample Wolves as a guest, and creates an account when the sheet asks for one.
appId: app.laneside
---
- openLink: laneside://teams/101
- tapOn: Add Sample Wolves to favourites
- tapOn: Create account
- tapOn: Email
- inputRandomEmail
- pressKey: Enter
- inputRandomText:
    length: 16
- pressKey: Enter
- extendedWaitUntil:
    notVisible: Follow Sample Wolves
    timeout: 15000
