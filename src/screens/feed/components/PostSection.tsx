import {Fragment} from 'react';
import {View} from 'react-native';
import type {PostSource} from '../../../api/postCache';
import {usePosts} from '../../../api/posts';
import {PagedSection} from '../../../components/layout/PagedSection';
import {NoPosts} from './NoPosts';
import {PostCard, PostSeparator} from './PostCard';

/** As PostList, inside a parent that scrolls. The cards bring their own gutter. */
export const PostSection = ({source}: {source: PostSource}) => (
  <PagedSection
    query={usePosts(source)}
    emptyState={<NoPosts source={source} />}>
    {posts => (
      <View>
        {posts.map((post, index) => (
          <Fragment key={post.id}>
            {index > 0 && <PostSeparator />}
            <PostCard post={post} />
          </Fragment>
        ))}
      </View>
    )}
  </PagedSection>
);
