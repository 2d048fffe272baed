import type { Translation } from '../translation';

export const about: Translation<'about'> = {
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
    'Laneside no cuenta con el respaldo de Riot Games ni refleja las opiniones de Riot Games o de quienes participan oficialmente en la producción o la gestión de sus propiedades. Riot Games y todas las propiedades asociadas son marcas comerciales o marcas registradas de Riot Games, Inc.',
};
