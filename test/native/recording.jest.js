import { act, fireEvent, screen } from '@testing-library/react-native';
import { VoiceCapture } from '#src/features/meals/capture/VoiceCapture.js';
import { microphone } from './standIns/audio.js';
import { filesIn, renderInEnglish } from './support.js';

jest.mock('expo-audio', () => require('./standIns/audio.js'));
jest.useFakeTimers();

const onCapture = jest.fn();
const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const speakFor = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function startRecording() {
  await renderInEnglish(<VoiceCapture onCapture={onCapture} maxSeconds={5} />);
  await press('Record without holding');
  expect(microphone.isOn).toBe(true);
}

function expectNothingLeft() {
  expect(microphone).toMatchObject({ isOn: false, allowsRecording: false });
  expect(filesIn()).toEqual([]);
}

beforeEach(() => {
  microphone.userAllows = true;
  onCapture.mockClear();
});

test('a recording is handed over, and neither its file nor the microphone stays', async () => {
  await startRecording();
  await speakFor(2000);
  await press('Finish recording');
  expect(onCapture.mock.calls).toEqual([[btoa('an apple')]]);
  expectNothingLeft();
});

test('it ends by itself at the limit', async () => {
  await startRecording();
  await speakFor(5500);
  expect(onCapture).toHaveBeenCalledTimes(1);
  expectNothingLeft();
});

test('one that is too short is dropped, with a message', async () => {
  await startRecording();
  await press('Finish recording');
  expect(screen.getByText(/^That was too short/)).toBeTruthy();
  expect(onCapture).not.toHaveBeenCalled();
  expectNothingLeft();
});

test('closing the sheet while it records drops what was said', async () => {
  await startRecording();
  screen.unmount();
  await speakFor(100);
  expect(onCapture).not.toHaveBeenCalled();
  expectNothingLeft();
});

test('without permission it says what to do', async () => {
  microphone.userAllows = false;
  await renderInEnglish(<VoiceCapture onCapture={onCapture} maxSeconds={5} />);
  expect(await screen.findByText(/^The microphone isn’t available/)).toBeTruthy();
});
