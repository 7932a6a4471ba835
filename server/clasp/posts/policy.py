from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from clasp.clock import CURRENT_TIME
from clasp.clubs.models import Club, ClubState
from clasp.clubs.policy import can_see_club, is_club_member
from clasp.database import inline_constant
from clasp.events.models import Event, EventState
from clasp.events.policy import ATTENDING_STATUSES, can_manage_event, can_see_event, has_rsvp
from clasp.posts.models import MOMENT_LIFETIME, Comment, Post, PostAudience, PostKind, PostState
from clasp.reports.models import TargetType
from clasp.visibility import IdExpression
from clasp.visibility.relationships import are_friends
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import can_see_user_id

VISIBLE = inline_constant(PostState.VISIBLE)


def has_kind(kind: PostKind, post: type[Post] = Post) -> ColumnElement[bool]:
    return post.kind == inline_constant(kind)


def has_audience(audience: PostAudience, post: type[Post] = Post) -> ColumnElement[bool]:
    return post.audience == inline_constant(audience)


def is_expired_moment(post: type[Post] = Post) -> ColumnElement[bool]:
    return and_(has_kind(PostKind.MOMENT, post), post.created_at + MOMENT_LIFETIME <= CURRENT_TIME)


def is_in_club_audience(viewer_id: IdExpression, club: type[Club] = Club) -> ColumnElement[bool]:
    return and_(is_club_member(viewer_id, club.id), can_see_club(viewer_id, club))


def is_in_event_audience(
    viewer_id: IdExpression, event: type[Event] = Event
) -> ColumnElement[bool]:
    is_attending = has_rsvp(viewer_id, event.id, ATTENDING_STATUSES)
    return and_(
        or_(is_attending, can_manage_event(viewer_id, event)), can_see_event(viewer_id, event)
    )


def can_post_to_club(user_id: IdExpression) -> ColumnElement[bool]:
    return and_(Club.state == ClubState.ACTIVE, is_in_club_audience(user_id))


def can_post_to_event(user_id: IdExpression) -> ColumnElement[bool]:
    is_announced = or_(Event.state == EventState.PUBLISHED, Event.state == EventState.CANCELLED)
    return and_(is_announced, is_in_event_audience(user_id))


def is_in_audience(viewer_id: IdExpression, post: type[Post]) -> ColumnElement[bool]:
    club, event = aliased(Club), aliased(Event)
    return or_(
        has_audience(PostAudience.PUBLIC, post),
        has_audience(PostAudience.FRIENDS, post) & are_friends(viewer_id, post.author_id),
        has_audience(PostAudience.CLUB, post)
        & exists()
        .where(club.id == post.club_id, is_in_club_audience(viewer_id, club))
        .correlate_except(club),
        has_audience(PostAudience.EVENT, post)
        & exists()
        .where(event.id == post.event_id, is_in_event_audience(viewer_id, event))
        .correlate_except(event),
    )


def can_see_post(viewer_id: IdExpression, post: type[Post] = Post) -> ColumnElement[bool]:
    is_shared = and_(
        post.state == VISIBLE,
        is_in_audience(viewer_id, post),
        can_see_user_id(viewer_id, post.author_id),
        ~is_hidden_by_reports(TargetType.POST, post.id),
    )
    return and_(~is_expired_moment(post), or_(post.author_id == viewer_id, is_shared))


def can_see_comment_on_visible_post(
    viewer_id: IdExpression, comment: type[Comment] = Comment
) -> ColumnElement[bool]:
    """`can_see_comment` for a caller that has already applied `can_see_post`."""
    return or_(
        comment.author_id == viewer_id,
        and_(
            comment.state == VISIBLE,
            can_see_user_id(viewer_id, comment.author_id),
            ~is_hidden_by_reports(TargetType.COMMENT, comment.id),
        ),
    )


def can_see_comment(
    viewer_id: IdExpression, comment: type[Comment] = Comment
) -> ColumnElement[bool]:
    post = aliased(Post)
    is_post_visible = (
        exists()
        .where(post.id == comment.post_id, can_see_post(viewer_id, post))
        .correlate_except(post)
    )
    return and_(is_post_visible, can_see_comment_on_visible_post(viewer_id, comment))
