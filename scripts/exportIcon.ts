// Renders the iOS app icon. The other icons are vector files in the native projects.
import sharp from 'sharp';

const ICON_SIZE_PX = 1024;

// The App Store refuses an icon with an alpha channel.
void sharp('assets/icon/icon.svg', { density: 1200 })
  .resize(ICON_SIZE_PX)
  .removeAlpha()
  .toFile('ios/Laneside/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
