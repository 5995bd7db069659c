import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PhotoCapture } from '#src/features/meals/capture/PhotoCapture.js';
import { cacheFile, filesIn, renderInEnglish } from './support.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    takePictureAsync = async () => ({
      uri: require('./support.js').cacheFile('shot.jpg', ''),
      width: 3024,
      height: 4032,
    });
    render = () => <View testID="camera" {...this.props} />;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

// Saving writes a file even when base64 is asked for. In place of pixels, the result says how the photo was resized.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = {};
      const saveAsync = async ({ format }) => ({
        uri: require('./support.js').cacheFile('small.jpg', ''),
        base64: JSON.stringify({ format, ...size }),
      });
      return { resize: (asked) => (size = asked), renderAsync: async () => ({ saveAsync }) };
    },
  },
}));

async function openCamera({ granted }) {
  const onCapture = jest.fn();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  await renderInEnglish(<PhotoCapture onCapture={onCapture} />);
  return onCapture;
}
const cameraSays = async (event) =>
  fireEvent(await screen.findByTestId('camera', { includeHiddenElements: true }), event);
const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

test('a photo is taken once the camera is ready, is made small, and leaves no file behind', async () => {
  const onCapture = await openCamera({ granted: true });
  expect(screen.getByLabelText('Take photo')).toBeDisabled();
  await cameraSays('cameraReady');
  await press('Take photo');
  expect(onCapture.mock.calls).toEqual([['{"format":"jpeg","height":1024}']]);
  expect(filesIn()).toEqual([]);
});

test('a camera that cannot start says so', async () => {
  await openCamera({ granted: true });
  await cameraSays('mountError');
  expect(screen.getByText(/^The camera isn’t available/)).toBeTruthy();
});

test('without permission the gallery still works, and backing out of it does nothing', async () => {
  const onCapture = await openCamera({ granted: false });
  await screen.findByText(/^The camera isn’t available/);
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose from gallery');
  expect(onCapture).not.toHaveBeenCalled();

  const copy = { uri: cacheFile('picked.jpg', ''), width: 4000, height: 3000 };
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [copy] });
  await press('Choose from gallery');
  expect(onCapture.mock.calls).toEqual([['{"format":"jpeg","width":1024}']]);
  expect(filesIn()).toEqual([]);
});
