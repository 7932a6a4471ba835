import type {ReactElement} from 'react';
import type {PostSource} from '../../../api/postCache';
import {usePosts} from '../../../api/posts';
import {NoPosts} from './NoPosts';
import {PostCardList} from './PostCardList';

interface PostListProps {
  source: PostSource;
  /** Scrolls with the posts. */
  header?: ReactElement;
}

/** The posts of a member, club or event, as a screen's scrolling list. */
export const PostList = ({source, header}: PostListProps) => (
  <PostCardList
    query={usePosts(source)}
    ListHeaderComponent={header}
    emptyState={<NoPosts source={source} />}
  />
);
