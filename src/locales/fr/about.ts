import type { Translation } from '../translation';

export const about: Translation<'about'> = {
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
    'Laneside n’est pas approuvé par Riot Games et ne reflète pas les opinions de Riot Games ni de quiconque participe officiellement à la production ou à la gestion de ses propriétés. Riot Games et toutes les propriétés associées sont des marques ou des marques déposées de Riot Games, Inc.',
};
