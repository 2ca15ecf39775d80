import { createContext, use, useEffect, useRef } from 'react';

/** The result of `createProjection` for the enclosing map. */
export const ProjectionContext = createContext(null);

export const LAYER_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', pointerEvents: 'none' };

/** A canvas over the whole map. `draw(context, projection)` runs on a cleared canvas after every render. */
export function Canvas({ draw, pixelRatio = window.devicePixelRatio }) {
  const projection = use(ProjectionContext);
  const canvasRef = useRef(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    canvas.width = projection.width * pixelRatio;
    canvas.height = projection.height * pixelRatio;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.scale(pixelRatio, pixelRatio);
    draw(context, projection);
  });

  return <canvas ref={canvasRef} style={LAYER_STYLE} />;
}
