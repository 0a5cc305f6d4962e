import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import { countOf } from '../../utils/words';
import { IconTile, Row } from '../ui';

export function VaultRow() {
  const navigation = useNavigation();
  const count = useAppSelector(state => state.documents.length);
  return (
    <Row
      leading={<IconTile name="folder" />}
      title="Document Vault"
      meta={
        count > 0 ? `${countOf(count, 'document')} on this phone` : 'Offer letters and transcripts'
      }
      onPress={() => navigation.navigate('Vault')}
    />
  );
}
