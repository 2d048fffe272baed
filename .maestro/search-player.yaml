appId: app.laneside
name: A guest finds a player without typing the accent
---
- runFlow: steps/launch.yaml
- tapOn: Search
- tapOn: Search teams and players
- inputText: rafaga
- tapOn: Ráfaga.*
- assertVisible: Add Ráfaga to favourites
