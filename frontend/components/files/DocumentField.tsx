import camera from '@iconify-icons/mdi/camera-outline';
import close from '@iconify-icons/mdi/close';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import gallery from '@iconify-icons/mdi/image-outline';
import files from '@iconify-icons/mdi/paperclip';
import { useMutation } from '@tanstack/react-query';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../hooks/useTexts';
import { newRequestTexts } from '../../locales/requests/new-request';
import { explainError } from '../../services/api/explain-error';
import {
  pickDocument,
  type DocumentSource,
  type PickedDocument,
} from '../../services/files/pick-document';
import { dataUrlOf } from '../../services/storage/file-content';
import { Avatar } from '../common/Avatar';
import { Button, IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { asField } from '../forms/asField';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Row } from '../layouts/Stack';

const icons = { camera, gallery, files };

function DocumentInput({
  value,
  onChange,
  hint,
  error,
}: Omit<InputProps<PickedDocument | null>, 'label'>) {
  const t = useTexts(newRequestTexts);
  const sources: DocumentSource[] = useLayout().roomy ? ['files'] : ['camera', 'gallery', 'files'];
  const picking = useMutation({
    mutationFn: pickDocument,
    onSuccess: (picked) => onChange(picked),
  });
  const photo = value?.content?.contentType.startsWith('image/') ? dataUrlOf(value.content) : null;
  return (
    <InputFrame hint={hint} error={picking.error ? explainError(picking.error) : error}>
      {value ? (
        <Row gap={12}>
          <Avatar icon={fileDocument} photoUrl={photo} />
          <Text fill numberOfLines={2}>
            {value.name ?? t('attached')}
          </Text>
          <IconButton icon={close} label={t('removeDocument')} onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Row wrap>
          {sources.map((source) => (
            <Button
              key={source}
              mode="outlined"
              icon={icons[source]}
              label={t(`source.${source}`)}
              onPress={() => picking.mutate(source)}
            />
          ))}
        </Row>
      )}
    </InputFrame>
  );
}

export const DocumentField = asField(DocumentInput);
