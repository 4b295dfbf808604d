import { registerRootComponent } from 'expo';

import { createFramedApp } from './preview/appFrame/createFramedApp';
import { createPreviewPage } from './preview/page/createPreviewPage';
import { createPreviewPhone, type PreviewPhone } from './preview/phone/previewPhone';

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}

// This bundle runs twice. The top window owns the simulated phone and shows the control panel. Its iframe
// runs the app on that phone's adapters, so that the app's window has the phone's size.
if (window.parent.previewPhone === undefined) {
  window.previewPhone = createPreviewPhone();
  registerRootComponent(createPreviewPage(window.previewPhone));
} else {
  registerRootComponent(createFramedApp(window.parent.previewPhone));
}
