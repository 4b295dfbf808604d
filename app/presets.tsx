export { PresetLibrary as default } from '@/components/presets/PresetLibrary';
