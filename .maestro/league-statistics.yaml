appId: app.laneside
name: A guest sees a league's leading players
---
- runFlow: steps/launch.yaml
- openLink: laneside://leagues/lec?tab=statistics
- assertVisible: Leaders
