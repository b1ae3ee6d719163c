import type { CameraPreviewProps } from '@prumo/frontend/services/devices/camera/camera';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

/** Shows a drawn person, and photographs the drawing. */
export function DrawnCamera({ ref, style }: CameraPreviewProps) {
  const drawing = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      new Promise((resolve) =>
        drawing.current?.toDataURL((base64) => resolve({ base64, contentType: 'image/png' })),
      ),
  }));

  return (
    <View style={style}>
      <Svg
        ref={drawing}
        width="100%"
        height="100%"
        viewBox="0 0 200 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={200} height={200} fill="#C9DCE8" />
        <Rect x={138} y={22} width={50} height={64} rx={3} fill="#E8F2F8" />
        <Path d="M28 200c2-42 32-58 72-58s70 16 72 58z" fill="#2F6F62" />
        <Path d="M87 118h26v28a13 11 0 0 1-26 0z" fill="#A9704B" />
        <Circle cx={100} cy={78} r={43} fill="#2E2019" />
        <Ellipse cx={100} cy={92} rx={31} ry={37} fill="#BE835B" />
        <Path d="M67 82c6-34 58-38 66 0-16-4-30-10-38-18-6 9-16 15-28 18z" fill="#2E2019" />
        <Circle cx={88} cy={92} r={3} fill="#2E2019" />
        <Circle cx={112} cy={92} r={3} fill="#2E2019" />
        <Path
          d="M89 109q11 10 22 0"
          stroke="#6B3424"
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
