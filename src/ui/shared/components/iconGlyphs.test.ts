import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_GLYPHS } from './iconGlyphs';

it('has the code points of the installed font', () => {
  expect(fontGlyphs).toMatchObject(ICON_GLYPHS);
});
