appId: app.laneside
name: A guest opens the draft and scoreboard of a game
---
- runFlow: steps/launch.yaml
- runFlow: steps/open-result.yaml
- scrollUntilVisible:
    element: Game 1, won by .* picks.*
- tapOn: Game 1, won by .*
- assertVisible: .*Blue side.*
