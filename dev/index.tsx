import 'maplibre-gl/dist/maplibre-gl.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { useState } from 'react';

import { App } from '../App';
import { DevTools } from './panel/DevTools';
import { createPreviewEnvironment, getInitialSource } from './previewEnvironment';
import { PreviewFrame } from './PreviewFrame';
import { applyTextScale } from './textScale';

applyTextScale();

registerRootComponent(function Preview() {
  const [environment, setEnvironment] = useState(() =>
    createPreviewEnvironment(getInitialSource()),
  );
  return (
    <PreviewFrame>
      <App key={environment.id} services={environment.services}>
        <DevTools
          environment={environment}
          onSourceChange={(source) => setEnvironment(createPreviewEnvironment(source))}
        />
      </App>
    </PreviewFrame>
  );
});
