import TextRecognition from '@react-native-ml-kit/text-recognition';
import { recogniseText } from '../../src/device/textRecognition';

const recognize = jest.spyOn(TextRecognition, 'recognize');
const frame = { left: 1, top: 2, width: 3, height: 4 };

test('blocks become lines, with or without frames', async () => {
  recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Tuition', frame, elements: [] }] },
      { lines: [{ text: '$100', elements: [] }] },
    ],
  });
  expect(await recogniseText('file:///a.jpg')).toEqual([
    { text: 'Tuition', frame },
    { text: '$100' },
  ]);
});

test('a failure is passed on', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(recogniseText('file:///a.jpg')).rejects.toThrow('failed');
});
