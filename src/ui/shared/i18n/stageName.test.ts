import { translateStageName } from './stageName';
import { createTranslator } from './translator';

it.each([
  ['fr', 'Regular season', 'Saison régulière'],
  ['fr', 'Week 12', 'Semaine 12'],
  ['fr', 'Group B', 'Groupe B'],
  ['fr', 'Semi-finals 2', 'Demi-finale 2'],
  ['fr', 'Upper Bracket Final', 'Tableau supérieur, finale'],
  ['es', 'Rounds 1-2', 'Rondas 1-2'],
  ['es', 'Qualification', 'Clasificatorio'],
  ['es', 'Group Stage', 'Fase de grupos'],
  ['es', 'Lower bracket round 1 match 2', 'Cuadro inferior, ronda 1, partido 2'],
  ['en', 'Lower bracket round 1 match 2', 'Lower bracket round 1 match 2'],
])('translates into %s: "%s" is "%s"', (language, name, expected) => {
  expect(translateStageName(createTranslator(language).t, name)).toBe(expected);
});

it.each(['Group Baron', 'Road to MSI', 'Upper bracket decider', ''])('keeps the unknown name "%s"', name => {
  expect(translateStageName(createTranslator('fr').t, name)).toBe(name);
});
