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
  disclaimer: 'Laneside is not endorsed by Riot Games. League of Legends is a trademark of Riot Games, Inc.',
};
