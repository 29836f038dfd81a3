import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/QuestionMarkCircleIcon';
import { Artwork } from '@/components/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/AppContext';
import type { SearchResult } from '@/domain/searchDocuments';
import { filterSigns } from '@/domain/signs';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useTranslate } from '@/hooks/useTranslate';
import { SIGN_CATEGORIES } from '@/screens/signs/signCategories';
import { SignSheet } from '@/screens/signs/SignSheet';

function QuestionRow({ id, isLocked }: SearchResult): ReactElement {
  const library = useLibrary();
  const question = useTranslate()(library.getQuestion(id));
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();

  function openQuestion(): void {
    const params = { questionId: id };
    Keyboard.dismiss();
    if (isLocked) openPaywall({ name: 'QuestionAnswer', params });
    else navigation.navigate('QuestionAnswer', params);
  }

  return (
    <ListRow
      icon={QuestionMarkCircleIcon}
      title={question.stem}
      subtitle={`Question · ${library.getTopic(question.topicId).name}`}
      isLocked={isLocked}
      onPress={openQuestion}
    />
  );
}

function ChapterRow({ id, isLocked }: SearchResult): ReactElement {
  const library = useLibrary();
  const chapter = useTranslate()(library.getChapter(id));
  const openChapter = useOpenChapter();
  return (
    <ListRow
      icon={BookOpenIcon}
      tone="success"
      title={chapter.title}
      subtitle={`Chapter · ${library.getTopic(chapter.topicId).name}`}
      isLocked={isLocked}
      onPress={() => {
        Keyboard.dismiss();
        openChapter(chapter);
      }}
    />
  );
}

function SignRow({ id }: SearchResult): ReactElement | null {
  const translate = useTranslate();
  const sign = filterSigns(useServices().content.loadImages()).find((image) => image.id === id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!sign) return null;
  return (
    <>
      <ListRow
        title={translate(sign).meaning}
        subtitle={`Sign · ${SIGN_CATEGORIES[sign.category].title}`}
        picture={<Artwork imageId={id} style={styles.sign} />}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && <SignSheet sign={sign} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const ROW_COMPONENTS = { question: QuestionRow, chapter: ChapterRow, sign: SignRow };

export const SearchResultRow = memo(function SearchResultRow(result: SearchResult): ReactElement {
  const RowComponent = ROW_COMPONENTS[result.kind];
  return <RowComponent {...result} />;
});

const styles = StyleSheet.create({
  sign: { width: 44, height: 44 },
});
