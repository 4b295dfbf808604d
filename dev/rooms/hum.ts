import {
  createResonator,
  createSawtooth,
  createWhiteNoise,
  type RandomSource,
  type SampleSource,
} from './signalSources';

/** A motor on 50 Hz mains vibrates at twice that frequency. */
const MOTOR_HZ = 100;

/** A fan at a constant level: the motor's harmonics over broadband airflow. */
export function createHum(getRandom: RandomSource): SampleSource {
  const getMotor = createSawtooth();
  const getAirflow = createWhiteNoise(getRandom);
  const filterMotor = createResonator(160, 1);
  const filterAirflow = createResonator(350, 0.8);
  return () => 0.3 * filterMotor(getMotor(MOTOR_HZ)) + filterAirflow(getAirflow());
}
