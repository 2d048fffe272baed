export const about = {
  title: 'About Laneside',
  tagline: 'League of Legends esports: schedules, standings, news and live streams.',
  version: 'Version {{version}}',
  credits: 'Credits',
  data: 'Match data',
  fonts: 'Fonts',
  fontsCredit:
    'Inter by The Inter Project Authors and Barlow Condensed by The Barlow Project Authors, under the SIL Open Font License 1.1.',
  icons: 'Icons',
  iconsCredit: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
  // Riot's developer policies prescribe this wording.
  disclaimer:
    "Laneside isn't endorsed by Riot Games and doesn't reflect the views or opinions of Riot Games or anyone officially involved in producing or managing Riot Games properties. Riot Games, and all associated properties are trademarks or registered trademarks of Riot Games, Inc.",
};
