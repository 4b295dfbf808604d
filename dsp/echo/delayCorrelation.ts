import FFT from 'fft.js';

import { ANALYSED_BIN_COUNT, FFT_SIZE } from '@/dsp/analysis/analysisFormat';
import type { BlockSpectrum } from '@/dsp/analysis/blockSpectrum';
import type { BufferPool } from '@/dsp/analysis/bufferPool';

/** 39 Hz, where the bands start. */
const FIRST_BIN = 5;

/** By Parseval's theorem: the root of the sum of 1 / bin over both halves of the spectrum. */
const CORRELATION_RMS = Math.sqrt(2 * Math.log(ANALYSED_BIN_COUNT / FIRST_BIN));

export interface CorrelationPeak {
  /** The samples by which the microphone lags the reference. */
  lag: number;
  /** The magnitude of the correlation, in units of its RMS over all lags. */
  strength: number;
}

/** Returns the highest peak from `-maxLag` to `maxLag`. It is valid until the next correlation. */
export type PeakFinder = (maxLag: number) => CorrelationPeak;

/**
 * GCC-PHAT: the inverse transform of C / |C|, where C = sum(Y conj(X)) for the microphone Y and the reference X.
 * Bins are weighted by 1 / sqrt(bin), so that each octave counts equally and a dark noise still gives a peak.
 */
export function createDelayCorrelator(
  pool: BufferPool,
): (microphone: BlockSpectrum, reference: BlockSpectrum) => PeakFinder {
  const fft = new FFT(FFT_SIZE);
  const hartleySpectrum = pool.allocate(FFT_SIZE);
  const transform = pool.allocate(2 * FFT_SIZE);

  const findPeak: PeakFinder = (maxLag) => {
    let peakLag = 0;
    let peakSquare = 0;
    for (let lag = -maxLag; lag <= maxLag; lag++) {
      const value =
        lag < 0 ? transform[-2 * lag] + transform[1 - 2 * lag] : transform[2 * lag] - transform[2 * lag + 1];
      if (value * value <= peakSquare) continue;
      peakLag = lag;
      peakSquare = value * value;
    }
    return { lag: peakLag, strength: Math.sqrt(peakSquare) / CORRELATION_RMS };
  };

  // The Hartley transform (real part minus imaginary part) is its own inverse, so one real FFT inverts C.
  return ([y0, y1], [x0, x1]) => {
    for (let bin = FIRST_BIN; bin < ANALYSED_BIN_COUNT; bin++) {
      const re = 2 * bin;
      const im = re + 1;
      const real = y0[re] * x0[re] + y0[im] * x0[im] + y1[re] * x1[re] + y1[im] * x1[im];
      const imaginary = y0[im] * x0[re] - y0[re] * x0[im] + y1[im] * x1[re] - y1[re] * x1[im];
      const divisor = Math.sqrt(bin * (real * real + imaginary * imaginary)) || 1;
      hartleySpectrum[bin] = (real - imaginary) / divisor;
      hartleySpectrum[FFT_SIZE - bin] = (real + imaginary) / divisor;
    }
    fft.realTransform(transform, hartleySpectrum);
    return findPeak;
  };
}
