import { appPictures } from './art';

for (const [name, picture] of Object.entries(appPictures())) {
  await picture.png({ palette: true }).toFile(`app/assets/${name}.png`);
}
