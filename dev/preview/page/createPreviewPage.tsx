import { useFonts } from 'expo-font';
import type { ComponentType, ReactElement } from 'react';

import { fontSources } from '@/theme';

import type { PreviewPhone } from '../phone/previewPhone';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './previewPage.css';

export function createPreviewPage(phone: PreviewPhone): ComponentType {
  return function PreviewPage(): ReactElement {
    useFonts(fontSources);
    return (
      <div className="preview-page">
        <PhoneFrame phone={phone} />
        <ControlPanel phone={phone} />
      </div>
    );
  };
}
