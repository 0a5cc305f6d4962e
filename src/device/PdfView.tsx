import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../types/services';

export function PdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf source={{ uri }} onError={onError} style={{ flex: 1, backgroundColor: 'transparent' }} />
  );
}
