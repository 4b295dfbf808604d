import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import { BIN_POWER_SCALE, type BlockSpectrum } from '@/dsp/analysis/blockSpectrum';

/** Per bin, sum(Y * conj(X)) over a block's segments, on the scale of bin powers. */
export interface CrossSpectrum {
  real: number[];
  imaginary: number[];
}

/** Writes the cross spectrum of the microphone (Y) and the reference (X) to `cross`. */
export function computeCrossSpectrum(
  [y0, y1]: BlockSpectrum,
  [x0, x1]: BlockSpectrum,
  { real, imaginary }: CrossSpectrum,
): void {
  for (let bin = 0; bin < ANALYSED_BIN_COUNT; bin++) {
    const re = 2 * bin;
    const im = re + 1;
    real[bin] = BIN_POWER_SCALE * (y0[re] * x0[re] + y0[im] * x0[im] + y1[re] * x1[re] + y1[im] * x1[im]);
    imaginary[bin] =
      BIN_POWER_SCALE * (y0[im] * x0[re] - y0[re] * x0[im] + y1[im] * x1[re] - y1[re] * x1[im]);
  }
}
