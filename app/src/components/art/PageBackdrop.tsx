import { memo } from 'react';
import { mandala, waves } from '../../theme/ornament';
import { palette } from '../../theme/tokens';
import { Drawing } from './Drawing';

const cornerMandala = mandala([150, 80], 150, palette.waveFront);

export const PageBackdrop = memo(function PageBackdrop() {
  return (
    <>
      <Drawing
        shapes={cornerMandala}
        box={[190, 232]}
        style={{ position: 'absolute', top: 0, right: 0, width: 190, height: 232 }}
      />
      <Drawing
        shapes={waves}
        box={[400, 160]}
        fit="none"
        style={{ position: 'absolute', bottom: 0, left: 0, right: 0, height: 130 }}
      />
    </>
  );
});
