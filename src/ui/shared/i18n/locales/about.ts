export const aboutMessages = {
  en: {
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
    disclaimer:
      'Laneside is not endorsed by Riot Games. League of Legends is a trademark of Riot Games, Inc.',
  },
  fr: {
    title: 'À propos de Laneside',
    tagline: 'L’esport League of Legends\u00a0: calendrier, classements, actus et directs.',
    version: 'Version {{version}}',
    credits: 'Crédits',
    data: 'Données des matchs',
    fonts: 'Polices',
    fontsCredit:
      'Inter, par The Inter Project Authors, et Barlow Condensed, par The Barlow Project Authors, sous licence SIL Open Font 1.1.',
    icons: 'Icônes',
    iconsCredit: 'Material Design Icons, par Pictogrammers, sous licence Apache 2.0.',
    disclaimer:
      'Laneside n’est pas approuvé par Riot Games. League of Legends est une marque de Riot Games, Inc.',
  },
  es: {
    title: 'Acerca de Laneside',
    tagline: 'Esports de League of Legends: calendario, clasificaciones, noticias y directos.',
    version: 'Versión {{version}}',
    credits: 'Créditos',
    data: 'Datos de los partidos',
    fonts: 'Tipografías',
    fontsCredit:
      'Inter, de The Inter Project Authors, y Barlow Condensed, de The Barlow Project Authors, con licencia SIL Open Font 1.1.',
    icons: 'Iconos',
    iconsCredit: 'Material Design Icons, de Pictogrammers, con licencia Apache 2.0.',
    disclaimer:
      'Laneside no cuenta con el respaldo de Riot Games. League of Legends es una marca de Riot Games, Inc.',
  },
};
