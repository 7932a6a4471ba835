"""Create the tables."""

# ruff: noqa: E501

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "banned_addresses",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_banned_addresses")),
    )
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("country_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_index(op.f("ix_cities_lat"), "cities", ["lat"], unique=False)
    op.create_table(
        "content_reviews",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("target_id", name=op.f("pk_content_reviews")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cardinality(member_ids) = 2 AND member_ids[1] < member_ids[2]",
            name=op.f("ck_conversations_ordered_pair"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("member_ids", name=op.f("uq_conversations_member_ids")),
    )
    op.create_table(
        "email_codes",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "home_cells",
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("lat", "lng", name=op.f("pk_home_cells")),
    )
    op.create_index(
        "ix_home_cells_unit_vector",
        "home_cells",
        [
            sa.literal_column(
                "CUBE(CUBE(CUBE(cosd(lat) * cosd(lng)), cosd(lat) * sind(lng)), sind(lat))"
            )
        ],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "kinks",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column(
            "group",
            sa.Enum("gear", "practices", "dynamics", "scenes", name="kinkgroup"),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kinks")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "status", sa.Enum("active", "suspended", "deleted", name="userstatus"), nullable=False
        ),
        sa.Column(
            "age_status", sa.Enum("pending", "passed", "failed", name="agestatus"), nullable=False
        ),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "de", "fr", "es", "it", "nl", "pt", "pl", name="language"),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("pronouns", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("kink_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "message_policy",
            sa.Enum("everyone", "friends", "verified", "nobody", name="messagepolicy"),
            nullable=False,
        ),
        sa.Column("visibility", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("earned_rank", sa.Integer(), nullable=False),
        sa.Column("member_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "content_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("profile_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sensitive_data_consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "profile_completed_at IS NULL OR (age_status = 'passed' AND birthday IS NOT NULL AND home_lat IS NOT NULL AND home_lng IS NOT NULL)",
            name=op.f("ck_users_complete_profile"),
        ),
        sa.CheckConstraint("cardinality(photo_keys) <= 6", name=op.f("ck_users_photo_count")),
        sa.CheckConstraint("earned_rank BETWEEN 0 AND 2", name=op.f("ck_users_earned_rank_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_content_changed_at_id"), "users", ["content_changed_at", "id"], unique=False
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_users_display_name_trigram",
        "users",
        [sa.literal_column("normalize_text(display_name)").label("normalized_name")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"normalized_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_home_lat_home_lng_id"), "users", ["home_lat", "home_lng", "id"], unique=False
    )
    op.create_index(
        "ix_users_public_home",
        "users",
        ["home_lat", "home_lng"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'active' AND profile_completed_at IS NOT NULL AND jsonb_extract_path_text(visibility, 'distance') = 'everyone'"
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "city_aliases",
        sa.Column("alias", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_city_aliases_city_id")),
        sa.PrimaryKeyConstraint("alias", "city_id", name=op.f("pk_city_aliases")),
    )
    op.create_table(
        "conversation_participants",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("cleared_sequence_number", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("focused_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_participants_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["peer_id"],
            ["users.id"],
            name=op.f("fk_conversation_participants_peer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_participants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "conversation_id", "user_id", name=op.f("pk_conversation_participants")
        ),
        sa.UniqueConstraint(
            "user_id", "peer_id", name=op.f("uq_conversation_participants_user_id_peer_id")
        ),
    )
    op.create_index(
        op.f("ix_conversation_participants_peer_id"),
        "conversation_participants",
        ["peer_id"],
        unique=False,
    )
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followed_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followed_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followed_id"], ["users.id"], name=op.f("fk_follows_followed_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followed_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followed_id_created_at_follower_id"),
        "follows",
        ["followed_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_table(
        "friendships",
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("requested", "accepted", name="friendshipstatus"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "requester_id IN (user_a_id, user_b_id)", name=op.f("ck_friendships_requester_in_pair")
        ),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_friendships_ordered_pair")),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_friendships_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_friendships_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_a_id", "user_b_id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_requester_id"), "friendships", ["requester_id"], unique=False
    )
    op.create_index(op.f("ix_friendships_user_b_id"), "friendships", ["user_b_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "animation", "video", "audio", name="mediakind"),
            nullable=False,
        ),
        sa.Column(
            "state", sa.Enum("processing", "ready", "failed", name="mediastate"), nullable=False
        ),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column(
            "failure_code",
            sa.Enum(
                "unsupported_media",
                "image_too_large",
                "animation_too_long",
                "video_too_large",
                "video_too_long",
                "resolution_too_high",
                "audio_too_long",
                "processing_failed",
                name="mediafailure",
            ),
            nullable=True,
        ),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_served", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(
        "ix_media_lease_expires_at",
        "media",
        ["lease_expires_at"],
        unique=False,
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attached_at IS NULL"),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "message",
                "event",
                "club",
                "user",
                "venue",
                "gallery",
                name="targettype",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_moderation_cases_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
    )
    op.create_index(
        op.f("ix_moderation_cases_priority_created_at_id"),
        "moderation_cases",
        ["priority", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_moderation_cases_subject_id"), "moderation_cases", ["subject_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_cases_target_id"), "moderation_cases", ["target_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_cases_target_type_target_id"),
        "moderation_cases",
        ["target_type", "target_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shows_previews", sa.Boolean(), nullable=False),
        sa.Column("muted_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "friend_request",
                "friend_accepted",
                "new_follower",
                "vouch_received",
                "message",
                "post_liked",
                "post_commented",
                "event_post",
                "event_changed",
                "event_cancelled",
                "event_reminder",
                "waitlist_promoted",
                "club_join_requested",
                "club_join_approved",
                "club_role_changed",
                "venue_listed",
                "verification_approved",
                "verification_rejected",
                "moderation_notice",
                "appeal_decided",
                "report_actioned",
                "report_dismissed",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_push_pending"),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id"),
        "notifications",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_target_id"),
        "notifications",
        ["recipient_id", "target_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'message'"),
    )
    op.create_index(
        op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False
    )
    op.create_table(
        "pending_purges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_purges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pending_purges")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "message",
                "event",
                "club",
                "user",
                "venue",
                "gallery",
                name="targettype",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("explicit", "harassment", "underage", "spam", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_reporter_pictured", sa.Boolean(), nullable=False),
        sa.Column(
            "status", sa.Enum("open", "actioned", "dismissed", name="reportstatus"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(
        op.f("ix_reports_target_type_target_id"),
        "reports",
        ["target_type", "target_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.CheckConstraint("from_date <= to_date", name=op.f("ck_trips_ordered_dates")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_trips_user_id_client_id")),
    )
    op.create_index(op.f("ix_trips_lat_to_date"), "trips", ["lat", "to_date"], unique=False)
    op.create_index(op.f("ix_trips_to_date"), "trips", ["to_date"], unique=False)
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("shop", "bar", "venue", name="venuekind"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("opening_hours", sa.Text(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "state", sa.Enum("suggested", "listed", "removed", name="venuestate"), nullable=False
        ),
        sa.Column("suggester_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["suggester_id"], ["users.id"], name=op.f("fk_venues_suggester_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(op.f("ix_venues_suggester_id"), "venues", ["suggester_id"], unique=False)
    op.create_table(
        "vouches",
        sa.Column("voucher_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("voucher_id <> recipient_id", name=op.f("ck_vouches_distinct_users")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_vouches_recipient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voucher_id"], ["users.id"], name=op.f("fk_vouches_voucher_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("voucher_id", "recipient_id", name=op.f("pk_vouches")),
    )
    op.create_index(op.f("ix_vouches_recipient_id"), "vouches", ["recipient_id"], unique=False)
    op.create_table(
        "case_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("original_media_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("media_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_disappearing", sa.Boolean(), nullable=False),
        sa.Column("preceding_messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["moderation_cases.id"],
            name=op.f("fk_case_snapshots_case_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_case_snapshots")),
    )
    op.create_index(op.f("ix_case_snapshots_case_id"), "case_snapshots", ["case_id"], unique=False)
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("scope", sa.Enum("local", "international", name="clubscope"), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("cover_key", sa.Uuid(), nullable=True),
        sa.Column("requires_approval", sa.Boolean(), nullable=False),
        sa.Column(
            "state", sa.Enum("active", "archived", "removed", name="clubstate"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "content_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "scope <> 'local' OR (city IS NOT NULL AND lat IS NOT NULL AND lng IS NOT NULL)",
            name=op.f("ck_clubs_local_club_location"),
        ),
        sa.ForeignKeyConstraint(
            ["cover_key"], ["media.key"], name=op.f("fk_clubs_cover_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_clubs_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_clubs_owner_id_client_id")),
    )
    op.create_index(op.f("ix_clubs_cover_key"), "clubs", ["cover_key"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("text", "image", "video", "gif", "voice", name="messagekind"),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("media_sha256", sa.Text(), nullable=True),
        sa.Column("disappearing", sa.Boolean(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state", sa.Enum("sent", "expired", "removed", name="messagestate"), nullable=False
        ),
        sa.CheckConstraint(
            "NOT disappearing OR kind IN ('image', 'video')",
            name=op.f("ck_messages_disappearing_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_messages_media_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_messages_created_at"),
        "messages",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("disappearing AND state = 'sent'"),
    )
    op.create_index(
        op.f("ix_messages_media_key"),
        "messages",
        ["media_key"],
        unique=False,
        postgresql_where=sa.text("media_key IS NOT NULL"),
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hide",
                "dismiss",
                "remove",
                "warn",
                "suspend",
                "unsuspend",
                "appeal_granted",
                "appeal_rejected",
                "verification_approved",
                "verification_rejected",
                "venue_listed",
                "venue_edited",
                "venue_removed",
                name="actionkind",
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "message",
                "event",
                "club",
                "user",
                "venue",
                "gallery",
                name="targettype",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("explicit", "harassment", "underage", "spam", "other", name="reportreason"),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "removed_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_moderation_actions_case_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_moderation_actions_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_case_id"), "moderation_actions", ["case_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_subject_id_created_at_id"),
        "moderation_actions",
        ["subject_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_target_id"), "moderation_actions", ["target_id"], unique=False
    )
    op.create_table(
        "photo_verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "pose",
            sa.Enum(
                "thumbs_up",
                "peace_sign",
                "open_palm",
                "fist",
                "point_up",
                "hand_on_head",
                "touch_ear",
                "touch_chin",
                name="selfiepose",
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("not_submitted", "pending", "approved", "rejected", name="selfiestate"),
            nullable=False,
        ),
        sa.Column("selfie_key", sa.Uuid(), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "rejection_reason",
            sa.Enum("wrong_pose", "face_unclear", "photo_mismatch", name="selfierejectionreason"),
            nullable=True,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["selfie_key"],
            ["media.key"],
            name=op.f("fk_photo_verifications_selfie_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_photo_verifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_verifications")),
        sa.UniqueConstraint("user_id", name=op.f("uq_photo_verifications_user_id")),
    )
    op.create_index(
        op.f("ix_photo_verifications_selfie_key"),
        "photo_verifications",
        ["selfie_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photo_verifications_submitted_at_id"),
        "photo_verifications",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "push_devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_push_devices_auth_session_id")),
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "appeals",
        sa.Column("action_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("pending", "granted", "rejected", name="appealstatus"), nullable=False
        ),
        sa.Column("response", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["action_id"], ["moderation_actions.id"], name=op.f("fk_appeals_action_id")
        ),
        sa.PrimaryKeyConstraint("action_id", name=op.f("pk_appeals")),
    )
    op.create_index(
        op.f("ix_appeals_created_at_action_id"),
        "appeals",
        ["created_at", "action_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "club_bans",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_bans_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_club_bans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_club_bans")),
    )
    op.create_index(op.f("ix_club_bans_user_id"), "club_bans", ["user_id"], unique=False)
    op.create_table(
        "club_join_requests",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"],
            ["clubs.id"],
            name=op.f("fk_club_join_requests_club_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_club_join_requests_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_club_join_requests")),
    )
    op.create_index(
        op.f("ix_club_join_requests_user_id"), "club_join_requests", ["user_id"], unique=False
    )
    op.create_table(
        "club_members",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "admin", "member", name="clubrole"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_members_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_club_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_club_members")),
    )
    op.create_index(
        op.f("ix_club_members_club_id_role_created_at_user_id"),
        "club_members",
        ["club_id", "role", "created_at", "user_id"],
        unique=False,
    )
    op.create_index(
        "ix_club_members_single_owner",
        "club_members",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_index(op.f("ix_club_members_user_id"), "club_members", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("is_club_only", sa.Boolean(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("party", "social", "workshop", "festival", name="eventtype"),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("dress_code", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "first_date",
            sa.Date(),
            sa.Computed("timezone(time_zone, start_at)::date", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "last_date",
            sa.Date(),
            sa.Computed(
                "(timezone(time_zone, end_at) - interval '1 microsecond')::date", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("address", sa.Text(), server_default="", nullable=False),
        sa.Column("city", sa.Text(), server_default="", nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("cover_key", sa.Uuid(), nullable=True),
        sa.Column("ticket_url", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("draft", "published", "cancelled", "removed", name="eventstate"),
            nullable=False,
        ),
        sa.Column("cancellation_note", sa.Text(), server_default="", nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "content_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "club_id IS NOT NULL OR NOT is_club_only", name=op.f("ck_events_club_only_has_club")
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_events_positive_duration")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_events_club_id")),
        sa.ForeignKeyConstraint(
            ["cover_key"], ["media.key"], name=op.f("fk_events_cover_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["users.id"], name=op.f("fk_events_organiser_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_events_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint(
            "organiser_id", "client_id", name=op.f("uq_events_organiser_id_client_id")
        ),
    )
    op.create_index(op.f("ix_events_club_id"), "events", ["club_id"], unique=False)
    op.create_index(op.f("ix_events_cover_key"), "events", ["cover_key"], unique=False)
    op.create_index(op.f("ix_events_start_at_id"), "events", ["start_at", "id"], unique=False)
    op.create_index(op.f("ix_events_venue_id"), "events", ["venue_id"], unique=False)
    op.create_table(
        "event_announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "friend_request",
                "friend_accepted",
                "new_follower",
                "vouch_received",
                "message",
                "post_liked",
                "post_commented",
                "event_post",
                "event_changed",
                "event_cancelled",
                "event_reminder",
                "waitlist_promoted",
                "club_join_requested",
                "club_join_approved",
                "club_role_changed",
                "venue_listed",
                "verification_approved",
                "verification_rejected",
                "moderation_notice",
                "appeal_decided",
                "report_actioned",
                "report_dismissed",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_event_announcements_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_announcements")),
    )
    op.create_index(
        op.f("ix_event_announcements_event_id"), "event_announcements", ["event_id"], unique=False
    )
    op.create_table(
        "event_bans",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_bans_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_bans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_bans")),
    )
    op.create_index(op.f("ix_event_bans_user_id"), "event_bans", ["user_id"], unique=False)
    op.create_table(
        "gallery_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", "removed", name="galleryitemstate"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_gallery_items_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_key"],
            ["media.key"],
            name=op.f("fk_gallery_items_media_key"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_gallery_items_uploader_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gallery_items")),
        sa.UniqueConstraint("media_key", name=op.f("uq_gallery_items_media_key")),
    )
    op.create_index(
        op.f("ix_gallery_items_created_at_id"), "gallery_items", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_gallery_items_event_id_created_at_id"),
        "gallery_items",
        ["event_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_gallery_items_uploader_id"), "gallery_items", ["uploader_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("post", "moment", name="postkind"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("media_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "audience",
            sa.Enum("public", "friends", "club", "event", name="postaudience"),
            nullable=False,
        ),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Enum("visible", "removed", name="poststate"), nullable=False),
        sa.Column("is_announcement_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(audience = 'club') = (club_id IS NOT NULL)", name=op.f("ck_posts_club_audience")
        ),
        sa.CheckConstraint(
            "(audience = 'event') = (event_id IS NOT NULL)", name=op.f("ck_posts_event_audience")
        ),
        sa.CheckConstraint(
            "kind = 'post' OR audience IN ('public', 'friends')",
            name=op.f("ck_posts_moment_audience"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_posts_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_posts_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["audience"],
        postgresql_where=sa.text("kind = 'post'"),
    )
    op.create_index(
        op.f("ix_posts_club_id_created_at_id"),
        "posts",
        ["club_id", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("club_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_event_id_created_at_id"),
        "posts",
        ["event_id", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("event_id IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_moments",
        "posts",
        ["author_id"],
        unique=False,
        postgresql_where=sa.text("kind = 'moment'"),
    )
    op.create_index(
        "ix_posts_unannounced",
        "posts",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_announcement_pending"),
    )
    op.create_table(
        "rsvps",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("going", "interested", "not", "waitlisted", name="rsvpstatus"),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_rsvps_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rsvps_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_rsvps")),
    )
    op.create_index(
        "ix_rsvps_going",
        "rsvps",
        ["event_id", "user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'going'"),
    )
    op.create_index(op.f("ix_rsvps_user_id"), "rsvps", ["user_id"], unique=False)
    op.create_index(
        "ix_rsvps_waitlist",
        "rsvps",
        ["event_id", "updated_at", "user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'waitlisted'"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("state", sa.Enum("visible", "removed", name="poststate"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_comments_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_comments_created_at_id"), "comments", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "moment_views",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_moment_views_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_moment_views_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_moment_views")),
    )
    op.create_index(op.f("ix_moment_views_user_id"), "moment_views", ["user_id"], unique=False)
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_post_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_likes")),
    )
    op.create_index(op.f("ix_post_likes_user_id"), "post_likes", ["user_id"], unique=False)
