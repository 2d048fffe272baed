# Opens the latest completed match of Sample Wolves.
appId: app.laneside
---
- openLink: laneside://teams/101/results
- tapOn: .*, Completed, .*
