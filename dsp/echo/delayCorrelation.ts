import FFT from 'fft.js';

import { ANALYSED_BIN_COUNT, FFT_SIZE } from '@/dsp/analysis/analysisFormat';
import type { BufferPool } from '@/dsp/analysis/bufferPool';

import type { CrossSpectrum } from './crossSpectrum';

/** 39 Hz. The output has nothing lower. */
const FIRST_BIN = 5;

export interface CorrelationPeak {
  /** The samples by which the microphone lags the reference. */
  lag: number;
  /** The magnitude of the correlation, in units of its RMS over all lags. */
  strength: number;
}

export interface DelayCorrelator {
  correlate(cross: CrossSpectrum): void;
  /** Returns the highest peak of the latest correlation from `-maxLag` to `maxLag`. */
  findPeak(maxLag: number): CorrelationPeak;
}

/**
 * GCC-PHAT: the inverse transform of cross / |cross|, here weighted by 1 / sqrt(bin). Each octave then counts
 * equally, so a dark noise with few audible bins still gives a peak.
 */
export function createDelayCorrelator(pool: BufferPool): DelayCorrelator {
  const fft = new FFT(FFT_SIZE);
  const hartleySpectrum = pool.allocate(FFT_SIZE);
  const transform = pool.allocate(2 * FFT_SIZE);
  const rms = Math.sqrt(2 * Math.log(ANALYSED_BIN_COUNT / FIRST_BIN));

  return {
    // The Hartley transform (real part minus imaginary part) is its own inverse, so one real FFT suffices.
    correlate({ real, imaginary }) {
      for (let bin = FIRST_BIN; bin < ANALYSED_BIN_COUNT; bin++) {
        const re = real[bin];
        const im = imaginary[bin];
        const weight = 1 / Math.sqrt(bin * (re * re + im * im) + Number.MIN_VALUE);
        hartleySpectrum[bin] = weight * (re - im);
        hartleySpectrum[FFT_SIZE - bin] = weight * (re + im);
      }
      fft.realTransform(transform, hartleySpectrum);
    },
    findPeak(maxLag) {
      let peakLag = 0;
      let peakSquare = 0;
      for (let lag = -maxLag; lag <= maxLag; lag++) {
        const value =
          lag < 0
            ? transform[-2 * lag] + transform[1 - 2 * lag]
            : transform[2 * lag] - transform[2 * lag + 1];
        if (value * value <= peakSquare) continue;
        peakLag = lag;
        peakSquare = value * value;
      }
      return { lag: peakLag, strength: Math.sqrt(peakSquare) / rms };
    },
  };
}
