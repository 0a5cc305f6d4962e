import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextLine } from '../types/letter';

export async function recogniseText(imageUri: string): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(imageUri);
  return blocks.flatMap(({ lines }) => lines.map(({ text, frame }) => ({ text, frame })));
}
