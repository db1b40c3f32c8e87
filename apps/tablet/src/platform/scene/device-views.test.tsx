import { buildMarkerScene } from '@pergola/scene/build';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceArView, DeviceSceneView } from './device-views';

jest.mock('../../../modules/pergola-scene', () => ({
  NativeSceneView: 'PergolaSceneView',
  NativeArView: 'PergolaArView',
}));

const scene = buildMarkerScene([[0, 0, 0]]);
const sceneProps = { scene, highlight: null, sunlight: STUDIO_SUNLIGHT, camera: null };

test('the native view receives the scene as JSON, with its textures as base64 JPEGs', () => {
  render(<DeviceSceneView {...sceneProps} />);
  const { meshes, textures } = JSON.parse(screen.root.props.scene);
  expect(meshes[0].rows[0].indices).toEqual(scene.meshes[0].rows[0].indices);
  expect(textures.wood).toMatch(/^\/9j\//);
});

test('a native tap reports its profile', () => {
  const onProfileTap = jest.fn();
  const hit = { code: 'SL-70', meshIndex: 0, rowIndex: 3, pieceIndex: 7 };
  render(<DeviceSceneView {...sceneProps} onProfileTap={onProfileTap} />);
  fireEvent(screen.root, 'profileTap', { nativeEvent: { hit } });
  expect(onProfileTap).toHaveBeenCalledWith(hit);
});

test('a native tap that finds no surface reports null', () => {
  const onSurfaceTap = jest.fn();
  render(<DeviceArView scene={scene} placement={null} onSurfaceTap={onSurfaceTap} />);
  fireEvent(screen.root, 'surfaceTap', { nativeEvent: {} });
  expect(onSurfaceTap).toHaveBeenCalledWith(null);
});
