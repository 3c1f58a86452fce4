import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type ClubNewsItem, useDeleteClubNewsMutation } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { ContentMenu } from '../../../components/ContentMenu';
import { IconButton } from '../../../components/IconButton';
import { PhotoPager } from '../../../components/photos/PhotoPager';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { formatAge } from '../../../lib/dates';
import { spacing } from '../../../theme/tokens';
import { useConfirmedRequest } from '../../../components/useConfirmedRequest';

export const NewsCard = memo(function NewsCard({ news }: { news: ClubNewsItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendConfirmedRequest = useConfirmedRequest();
  const [deleteNews] = useDeleteClubNewsMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: newsId, clubId } = news;
  const age = formatAge(news.createdAt);

  function confirmDeletion(): void {
    const question = { title: t('clubs.news.deleteTitle'), confirmLabel: t('common.delete') };
    void sendConfirmedRequest(question, () => deleteNews({ id: clubId, newsId }));
  }

  return (
    <Card>
      <UserRow
        user={news.author}
        avatarSize={38}
        subtitle={news.editedAt ? t('clubs.news.edited', { age }) : age}
        action={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('clubs.news.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {news.text !== '' && (
        <Text selectable style={styles.text}>
          {news.text}
        </Text>
      )}
      {news.photoUrls.length > 0 && <PhotoPager urls={news.photoUrls} aspectRatio={16 / 10} />}
      <ContentMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        targetType="club_news"
        targetId={newsId}
        author={news.author}
        actions={[
          news.canEdit && {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditClubNews', { clubId, newsId }),
          },
          news.canDelete && {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
