appId: app.laneside
name: A guest goes from a league's standings to a team
---
- runFlow: steps/launch.yaml
- tapOn: Leagues
- tapOn: LEC, .*
- assertVisible: Standings
- scrollUntilVisible:
    element: .*Sample Wolves.*
- tapOn: .*Sample Wolves.*
- assertVisible: Add Sample Wolves to favourites
