"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "assessment_rollups",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("result_permille_sum", sa.Integer(), nullable=False),
        sa.Column("distribution", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint(
            "assignment_id", "assessment_id", name=op.f("pk_assessment_rollups")
        ),
    )
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time_limit_min", sa.Integer(), nullable=True),
        sa.Column("attempts_allowed", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("show_answers", sa.Boolean(), nullable=False),
        sa.Column("answers_revealed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("last_save_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "attempts_allowed BETWEEN 1 AND 3", name=op.f("ck_assessments_attempts_in_range")
        ),
        sa.CheckConstraint(
            "closes_at > opens_at", name=op.f("ck_assessments_closes_after_opening")
        ),
        sa.CheckConstraint(
            "time_limit_min > 0", name=op.f("ck_assessments_time_limit_is_positive")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
    )
    op.create_table(
        "assignment_rollups",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("required_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("result_permille_sum", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_assignment_rollups")),
    )
    op.create_index(
        op.f("ix_assignment_rollups_class_id"), "assignment_rollups", ["class_id"], unique=False
    )
    op.create_index(
        op.f("ix_assignment_rollups_school_id_start_date"),
        "assignment_rollups",
        ["school_id", "start_date"],
        unique=False,
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("single", "group", name="organisationtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("group_sharing", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        "ix_outgoing_mail_order",
        "outgoing_mail",
        [sa.literal_column("is_urgent DESC"), "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "source_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "assessment",
                "assignment",
                "class",
                "plan",
                "school",
                "usageEvent",
                name="changescope",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_changes")),
    )
    op.create_table(
        "student_rollups",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("required_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("result_permille_sum", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("assignment_id", "student_id", name=op.f("pk_student_rollups")),
    )
    op.create_index(
        op.f("ix_student_rollups_class_id"), "student_rollups", ["class_id"], unique=False
    )
    op.create_index(
        op.f("ix_student_rollups_school_id_start_date"),
        "student_rollups",
        ["school_id", "start_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_student_rollups_student_id"), "student_rollups", ["student_id"], unique=False
    )
    op.create_table(
        "usage_rollups",
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("plans_created", sa.Integer(), nullable=False),
        sa.Column("sessions_run", sa.Integer(), nullable=False),
        sa.Column("assessments_graded", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "teacher_id", "day", "grade", "subject", name=op.f("pk_usage_rollups")
        ),
    )
    op.create_index(
        op.f("ix_usage_rollups_grade_subject_school_id_day"),
        "usage_rollups",
        ["grade", "subject", "school_id", "day"],
        unique=False,
        postgresql_include=["teacher_id", "plans_created", "sessions_run", "assessments_graded"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_is_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_schools_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
    )
    op.create_index(op.f("ix_schools_org_id"), "schools", ["org_id"], unique=False)
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_classes_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
    )
    op.create_index(op.f("ix_classes_school_id"), "classes", ["school_id"], unique=False)
    op.create_index(
        "uq_classes_active_code",
        "classes",
        ["school_id", sa.literal_column("lower(code)")],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "student",
                "teacher",
                "schoolManager",
                "groupManager",
                "viewer",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'groupManager') = (school_id IS NULL)",
            name=op.f("ck_memberships_only_group_manager_lacks_school"),
        ),
        sa.CheckConstraint(
            "email IS NOT NULL OR role = 'student'",
            name=op.f("ck_memberships_only_student_lacks_email"),
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_memberships_email_is_lowercase")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_memberships_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_memberships_school_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_org_id"), "memberships", ["org_id"], unique=False)
    op.create_index(op.f("ix_memberships_school_id"), "memberships", ["school_id"], unique=False)
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_index(
        "uq_memberships_email_role",
        "memberships",
        ["email", "org_id", "school_id", "role"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("email IS NOT NULL AND status <> 'removed'"),
    )
    op.create_index(
        "uq_memberships_external_id",
        "memberships",
        ["school_id", "external_id"],
        unique=True,
        postgresql_where=sa.text("external_id IS NOT NULL AND status <> 'removed'"),
    )
    op.create_table(
        "access_codes",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("seed", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_access_codes_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_access_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_access_codes_code_hash")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, membership_id) = 1",
            name=op.f("ck_auth_sessions_has_one_principal"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_auth_sessions_membership_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_membership_id"), "auth_sessions", ["membership_id"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "class_teachers",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_class_teachers_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["memberships.id"], name=op.f("fk_class_teachers_teacher_id")
        ),
        sa.PrimaryKeyConstraint("class_id", "teacher_id", name=op.f("pk_class_teachers")),
    )
    op.create_index(
        op.f("ix_class_teachers_teacher_id"), "class_teachers", ["teacher_id"], unique=False
    )
    op.create_table(
        "email_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "signUp",
                "invitation",
                "passwordReset",
                name="emailtokenpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(purpose = 'invitation') = (membership_id IS NOT NULL)",
            name=op.f("ck_email_tokens_only_invitation_has_membership"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_email_tokens_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_tokens")),
        sa.UniqueConstraint("membership_id", name=op.f("uq_email_tokens_membership_id")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_tokens_token_hash")),
    )
    op.create_index(op.f("ix_email_tokens_email"), "email_tokens", ["email"], unique=False)
    op.create_table(
        "enrolments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("enrolled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unenrolled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "unenrolled_at >= enrolled_at", name=op.f("ck_enrolments_ends_after_start")
        ),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_enrolments_class_id")),
        sa.ForeignKeyConstraint(
            ["student_id"], ["memberships.id"], name=op.f("fk_enrolments_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrolments")),
    )
    op.create_index(op.f("ix_enrolments_class_id"), "enrolments", ["class_id"], unique=False)
    op.create_index(op.f("ix_enrolments_student_id"), "enrolments", ["student_id"], unique=False)
    op.create_index(
        "uq_enrolments_current",
        "enrolments",
        ["class_id", "student_id"],
        unique=True,
        postgresql_where=sa.text("unenrolled_at IS NULL"),
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("video", "pdf", "image", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("storage_name", sa.Text(), nullable=False),
        sa.Column("thumbnail_name", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_media_files_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["memberships.id"], name=op.f("fk_media_files_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
        sa.UniqueConstraint("storage_name", name=op.f("uq_media_files_storage_name")),
        sa.UniqueConstraint("thumbnail_name", name=op.f("uq_media_files_thumbnail_name")),
    )
    op.create_table(
        "notification_preferences",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "planShared",
                "workAssigned",
                "homeworkReminder",
                "resultReleased",
                "resultChanged",
                "liveSession",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("inbox", "email", name="notificationchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_notification_preferences_membership_id"),
        ),
        sa.PrimaryKeyConstraint(
            "membership_id", "kind", "channel", name=op.f("pk_notification_preferences")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "planShared",
                "workAssigned",
                "homeworkReminder",
                "resultReleased",
                "resultChanged",
                "liveSession",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_title", sa.Text(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_notifications_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_membership_id_created_at"),
        "notifications",
        ["membership_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "timetable_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "end_time > start_time", name=op.f("ck_timetable_slots_ends_after_start")
        ),
        sa.CheckConstraint(
            "weekday BETWEEN 1 AND 7", name=op.f("ck_timetable_slots_weekday_is_iso")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_timetable_slots_class_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_slots")),
    )
    op.create_index(
        op.f("ix_timetable_slots_class_id"), "timetable_slots", ["class_id"], unique=False
    )
    op.create_table(
        "usage_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "student",
                "teacher",
                "schoolManager",
                "groupManager",
                "viewer",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "planCreated",
                "planShared",
                "sessionRun",
                "assessmentGraded",
                "activityCompleted",
                "signIn",
                name="usageeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_usage_events_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_usage_events_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_events")),
    )
    op.create_index(
        op.f("ix_usage_events_membership_id_at"),
        "usage_events",
        ["membership_id", "at"],
        unique=False,
    )
    op.create_table(
        "lesson_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("objectives", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "archived", name="planstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_in_library", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("last_save_id", sa.Uuid(), nullable=True),
        sa.Column("creation_event_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status = 'draft' OR title <> ''", name=op.f("ck_lesson_plans_published_has_title")
        ),
        sa.CheckConstraint(
            "status = 'published' OR NOT is_in_library",
            name=op.f("ck_lesson_plans_library_is_published"),
        ),
        sa.ForeignKeyConstraint(
            ["creation_event_id"],
            ["usage_events.id"],
            name=op.f("fk_lesson_plans_creation_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["memberships.id"], name=op.f("fk_lesson_plans_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_lesson_plans_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_plans")),
        sa.UniqueConstraint("creation_event_id", name=op.f("uq_lesson_plans_creation_event_id")),
    )
    op.create_index(
        op.f("ix_lesson_plans_owner_id_updated_at"),
        "lesson_plans",
        ["owner_id", "updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_lesson_plans_school_id"), "lesson_plans", ["school_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "mcq",
                "multi",
                "short",
                "numeric",
                "long",
                name="questiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answer_key", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tolerance", sa.Numeric(), nullable=True),
        sa.Column("points", sa.Numeric(), nullable=False),
        sa.CheckConstraint("points >= 0", name=op.f("ck_questions_points_not_negative")),
        sa.CheckConstraint("tolerance >= 0", name=op.f("ck_questions_tolerance_not_negative")),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_questions_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_files.id"], name=op.f("fk_questions_image_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(
        op.f("ix_questions_assessment_id"), "questions", ["assessment_id"], unique=False
    )
    op.create_index(op.f("ix_questions_image_id"), "questions", ["image_id"], unique=False)
    op.create_table(
        "snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("strokes", sa.JSON(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("image_frame", sa.JSON(none_as_null=True), nullable=True),
        sa.CheckConstraint(
            "(image_id IS NULL) = (image_frame IS NULL)", name=op.f("ck_snapshots_image_has_frame")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["memberships.id"], name=op.f("fk_snapshots_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_files.id"], name=op.f("fk_snapshots_image_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_snapshots")),
    )
    op.create_index(op.f("ix_snapshots_image_id"), "snapshots", ["image_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("sid", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_socket_connections_membership_id")
        ),
        sa.PrimaryKeyConstraint("sid", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_socket_connections_membership_id"),
        "socket_connections",
        ["membership_id"],
        unique=False,
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("home", "class", name="activityphase", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "video",
                "preread",
                "image",
                "link",
                "snapshot",
                "assessment",
                name="activitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.Column("snapshot_id", sa.Uuid(), nullable=True),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(type = 'assessment') = (assessment_id IS NOT NULL)",
            name=op.f("ck_activities_assessment_matches_type"),
        ),
        sa.CheckConstraint(
            "published_at IS NULL OR title <> ''", name=op.f("ck_activities_published_has_title")
        ),
        sa.CheckConstraint("assessment_id = id", name=op.f("ck_activities_assessment_shares_id")),
        sa.CheckConstraint("duration_sec > 0", name=op.f("ck_activities_duration_is_positive")),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_activities_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media_files.id"], name=op.f("fk_activities_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["lesson_plans.id"], name=op.f("fk_activities_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["snapshot_id"], ["snapshots.id"], name=op.f("fk_activities_snapshot_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
        sa.UniqueConstraint("assessment_id", name=op.f("uq_activities_assessment_id")),
    )
    op.create_index(op.f("ix_activities_media_id"), "activities", ["media_id"], unique=False)
    op.create_index(op.f("ix_activities_plan_id"), "activities", ["plan_id"], unique=False)
    op.create_index(op.f("ix_activities_snapshot_id"), "activities", ["snapshot_id"], unique=False)
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_assignments_class_id")),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["lesson_plans.id"], name=op.f("fk_assignments_plan_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
        sa.UniqueConstraint("plan_id", "class_id", name=op.f("uq_assignments_plan_id_class_id")),
    )
    op.create_index(op.f("ix_assignments_class_id"), "assignments", ["class_id"], unique=False)
    op.create_index(
        "ix_assignments_unannounced",
        "assignments",
        ["start_date"],
        unique=False,
        postgresql_where=sa.text("announced_at IS NULL"),
    )
    op.create_table(
        "plan_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column(
            "permission",
            sa.Enum("view", "copy", name="sharepermission", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["memberships.id"], name=op.f("fk_plan_shares_from_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"],
            ["lesson_plans.id"],
            name=op.f("fk_plan_shares_plan_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["to_id"], ["memberships.id"], name=op.f("fk_plan_shares_to_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_shares")),
        sa.UniqueConstraint("plan_id", "to_id", name=op.f("uq_plan_shares_plan_id_to_id")),
    )
    op.create_index(op.f("ix_plan_shares_to_id"), "plan_shares", ["to_id"], unique=False)
    op.create_table(
        "whiteboard_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("live", "ended", name="whiteboardstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_timed_out", sa.Boolean(), nullable=False),
        sa.Column("teacher_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("writer_id", sa.Uuid(), nullable=False),
        sa.Column("saved_sequence", sa.Integer(), nullable=False),
        sa.Column("current_page", sa.Integer(), nullable=False),
        sa.Column("is_scroll_locked", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status = 'ended') = (ended_at IS NOT NULL)",
            name=op.f("ck_whiteboard_sessions_ended_has_end_time"),
        ),
        sa.CheckConstraint(
            "status = 'ended' OR NOT has_timed_out",
            name=op.f("ck_whiteboard_sessions_only_ended_timed_out"),
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_whiteboard_sessions_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"],
            ["lesson_plans.id"],
            name=op.f("fk_whiteboard_sessions_plan_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["memberships.id"], name=op.f("fk_whiteboard_sessions_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_whiteboard_sessions")),
    )
    op.create_index(
        op.f("ix_whiteboard_sessions_class_id_started_at"),
        "whiteboard_sessions",
        ["class_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_whiteboard_sessions_plan_id"), "whiteboard_sessions", ["plan_id"], unique=False
    )
    op.create_index(
        op.f("ix_whiteboard_sessions_teacher_id"),
        "whiteboard_sessions",
        ["teacher_id"],
        unique=False,
    )
    op.create_index(
        "uq_whiteboard_sessions_live_class",
        "whiteboard_sessions",
        ["class_id"],
        unique=True,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_table(
        "activity_progress",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("played_ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position_sec", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(percent = 100) = (completed_at IS NOT NULL)",
            name=op.f("ck_activity_progress_complete_at_100"),
        ),
        sa.CheckConstraint(
            "percent BETWEEN 0 AND 100", name=op.f("ck_activity_progress_percent_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["activity_id"], ["activities.id"], name=op.f("fk_activity_progress_activity_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_activity_progress_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["memberships.id"], name=op.f("fk_activity_progress_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_progress")),
        sa.UniqueConstraint(
            "assignment_id",
            "student_id",
            "activity_id",
            name=op.f("uq_activity_progress_assignment_id_student_id_activity_id"),
        ),
    )
    op.create_index(
        op.f("ix_activity_progress_activity_id"), "activity_progress", ["activity_id"], unique=False
    )
    op.create_table(
        "assessment_overrides",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("extra_time_min", sa.Integer(), nullable=False),
        sa.Column("extra_attempts", sa.Integer(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "extra_time_min >= 0 AND extra_attempts >= 0",
            name=op.f("ck_assessment_overrides_extras_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_assessment_overrides_assessment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_assessment_overrides_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["memberships.id"], name=op.f("fk_assessment_overrides_student_id")
        ),
        sa.PrimaryKeyConstraint(
            "assignment_id", "assessment_id", "student_id", name=op.f("pk_assessment_overrides")
        ),
    )
    op.create_index(
        op.f("ix_assessment_overrides_assessment_id"),
        "assessment_overrides",
        ["assessment_id"],
        unique=False,
    )
    op.create_table(
        "assessment_windows",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "closes_at > opens_at", name=op.f("ck_assessment_windows_closes_after_opening")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_assessment_windows_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_assessment_windows_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "assignment_id", "assessment_id", name=op.f("pk_assessment_windows")
        ),
    )
    op.create_index(
        op.f("ix_assessment_windows_assessment_id"),
        "assessment_windows",
        ["assessment_id"],
        unique=False,
    )
    op.create_table(
        "assignment_reminders",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_assignment_reminders_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_assignment_reminders")),
    )
    op.create_table(
        "polls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "letters", "yesNo", "understanding", name="pollkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["whiteboard_sessions.id"], name=op.f("fk_polls_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_polls")),
    )
    op.create_index(op.f("ix_polls_session_id"), "polls", ["session_id"], unique=False)
    op.create_index(
        "uq_polls_open_session",
        "polls",
        ["session_id"],
        unique=True,
        postgresql_where=sa.text("is_open"),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "inProgress",
                "submitted",
                "graded",
                "released",
                name="submissionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("auto_score", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("manual_score", sa.Numeric(), nullable=True),
        sa.Column("total_score", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("max_score", sa.Numeric(), nullable=False),
        sa.Column("feedback", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "flagged_question_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_confirmed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_late", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("has_unseen_answers", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("grader_id", sa.Uuid(), nullable=True),
        sa.Column("graded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "(status = 'inProgress') = (submitted_at IS NULL)",
            name=op.f("ck_submissions_ended_has_time"),
        ),
        sa.CheckConstraint(
            "(status = 'released') = (released_at IS NOT NULL)",
            name=op.f("ck_submissions_released_has_time"),
        ),
        sa.CheckConstraint(
            "total_score = auto_score + coalesce(manual_score, 0)",
            name=op.f("ck_submissions_total_is_sum"),
        ),
        sa.CheckConstraint(
            "total_score BETWEEN 0 AND max_score", name=op.f("ck_submissions_total_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_submissions_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_submissions_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["grader_id"], ["memberships.id"], name=op.f("fk_submissions_grader_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["memberships.id"], name=op.f("fk_submissions_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "assignment_id",
            "assessment_id",
            "student_id",
            "attempt",
            name=op.f("uq_submissions_assignment_id_assessment_id_student_id_attempt"),
        ),
    )
    op.create_index(
        op.f("ix_submissions_assessment_id"), "submissions", ["assessment_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_deadline_at"),
        "submissions",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("status = 'inProgress'"),
    )
    op.create_index(
        op.f("ix_submissions_grader_id_graded_at"),
        "submissions",
        ["grader_id", "graded_at"],
        unique=False,
    )
    op.create_index(op.f("ix_submissions_student_id"), "submissions", ["student_id"], unique=False)
    op.create_index(
        "uq_submissions_in_progress",
        "submissions",
        ["assignment_id", "assessment_id", "student_id"],
        unique=True,
        postgresql_where=sa.text("status = 'inProgress'"),
    )
    op.create_table(
        "whiteboard_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("has_content", sa.Boolean(), nullable=False),
        sa.Column("saved_to_plan", sa.Boolean(), nullable=False),
        sa.Column("strokes", sa.JSON(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("image_frame", sa.JSON(none_as_null=True), nullable=True),
        sa.CheckConstraint(
            "(image_id IS NULL) = (image_frame IS NULL)",
            name=op.f("ck_whiteboard_pages_image_has_frame"),
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_files.id"], name=op.f("fk_whiteboard_pages_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["whiteboard_sessions.id"], name=op.f("fk_whiteboard_pages_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_whiteboard_pages")),
        sa.UniqueConstraint(
            "session_id", "index", name=op.f("uq_whiteboard_pages_session_id_index")
        ),
    )
    op.create_index(
        op.f("ix_whiteboard_pages_image_id"), "whiteboard_pages", ["image_id"], unique=False
    )
    op.create_table(
        "answers",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("value", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("points", sa.Numeric(), nullable=True),
        sa.Column("is_manually_graded", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("comment", sa.Text(), server_default="", nullable=False),
        sa.CheckConstraint("points >= 0", name=op.f("ck_answers_points_not_negative")),
        sa.CheckConstraint(
            "points IS NOT NULL OR NOT is_manually_graded",
            name=op.f("ck_answers_manual_has_points"),
        ),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_answers_question_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_answers_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "question_id", name=op.f("pk_answers")),
    )
    op.create_index(op.f("ix_answers_question_id"), "answers", ["question_id"], unique=False)
    op.create_table(
        "poll_answers",
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "option_index BETWEEN 0 AND 3", name=op.f("ck_poll_answers_option_in_range")
        ),
        sa.ForeignKeyConstraint(["poll_id"], ["polls.id"], name=op.f("fk_poll_answers_poll_id")),
        sa.ForeignKeyConstraint(
            ["student_id"], ["memberships.id"], name=op.f("fk_poll_answers_student_id")
        ),
        sa.PrimaryKeyConstraint("poll_id", "student_id", name=op.f("pk_poll_answers")),
    )
    op.create_table(
        "late_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("value", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "counted",
                "pending",
                "discarded",
                name="lateanswerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["submission_id", "question_id"],
            ["answers.submission_id", "answers.question_id"],
            name=op.f("fk_late_answers_submission_id_question_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_late_answers")),
        sa.UniqueConstraint(
            "submission_id",
            "question_id",
            "revision",
            name=op.f("uq_late_answers_submission_id_question_id_revision"),
        ),
    )


def downgrade() -> None:
    op.drop_table("late_answers")
    op.drop_table("poll_answers")
    op.drop_index(op.f("ix_answers_question_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_whiteboard_pages_image_id"), table_name="whiteboard_pages")
    op.drop_table("whiteboard_pages")
    op.drop_index(
        "uq_submissions_in_progress",
        table_name="submissions",
        postgresql_where=sa.text("status = 'inProgress'"),
    )
    op.drop_index(op.f("ix_submissions_student_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_grader_id_graded_at"), table_name="submissions")
    op.drop_index(
        op.f("ix_submissions_deadline_at"),
        table_name="submissions",
        postgresql_where=sa.text("status = 'inProgress'"),
    )
    op.drop_index(op.f("ix_submissions_assessment_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_index("uq_polls_open_session", table_name="polls", postgresql_where=sa.text("is_open"))
    op.drop_index(op.f("ix_polls_session_id"), table_name="polls")
    op.drop_table("polls")
    op.drop_table("assignment_reminders")
    op.drop_index(op.f("ix_assessment_windows_assessment_id"), table_name="assessment_windows")
    op.drop_table("assessment_windows")
    op.drop_index(op.f("ix_assessment_overrides_assessment_id"), table_name="assessment_overrides")
    op.drop_table("assessment_overrides")
    op.drop_index(op.f("ix_activity_progress_activity_id"), table_name="activity_progress")
    op.drop_table("activity_progress")
    op.drop_index(
        "uq_whiteboard_sessions_live_class",
        table_name="whiteboard_sessions",
        postgresql_where=sa.text("status = 'live'"),
    )
    op.drop_index(op.f("ix_whiteboard_sessions_teacher_id"), table_name="whiteboard_sessions")
    op.drop_index(op.f("ix_whiteboard_sessions_plan_id"), table_name="whiteboard_sessions")
    op.drop_index(
        op.f("ix_whiteboard_sessions_class_id_started_at"), table_name="whiteboard_sessions"
    )
    op.drop_table("whiteboard_sessions")
    op.drop_index(op.f("ix_plan_shares_to_id"), table_name="plan_shares")
    op.drop_table("plan_shares")
    op.drop_index(
        "ix_assignments_unannounced",
        table_name="assignments",
        postgresql_where=sa.text("announced_at IS NULL"),
    )
    op.drop_index(op.f("ix_assignments_class_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(op.f("ix_activities_snapshot_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_plan_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_media_id"), table_name="activities")
    op.drop_table("activities")
    op.drop_index(op.f("ix_socket_connections_membership_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_snapshots_image_id"), table_name="snapshots")
    op.drop_table("snapshots")
    op.drop_index(op.f("ix_questions_image_id"), table_name="questions")
    op.drop_index(op.f("ix_questions_assessment_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_lesson_plans_school_id"), table_name="lesson_plans")
    op.drop_index(op.f("ix_lesson_plans_owner_id_updated_at"), table_name="lesson_plans")
    op.drop_table("lesson_plans")
    op.drop_index(op.f("ix_usage_events_membership_id_at"), table_name="usage_events")
    op.drop_table("usage_events")
    op.drop_index(op.f("ix_timetable_slots_class_id"), table_name="timetable_slots")
    op.drop_table("timetable_slots")
    op.drop_index(op.f("ix_notifications_membership_id_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("notification_preferences")
    op.drop_table("media_files")
    op.drop_index(
        "uq_enrolments_current",
        table_name="enrolments",
        postgresql_where=sa.text("unenrolled_at IS NULL"),
    )
    op.drop_index(op.f("ix_enrolments_student_id"), table_name="enrolments")
    op.drop_index(op.f("ix_enrolments_class_id"), table_name="enrolments")
    op.drop_table("enrolments")
    op.drop_index(op.f("ix_email_tokens_email"), table_name="email_tokens")
    op.drop_table("email_tokens")
    op.drop_index(op.f("ix_class_teachers_teacher_id"), table_name="class_teachers")
    op.drop_table("class_teachers")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_membership_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("access_codes")
    op.drop_index(
        "uq_memberships_external_id",
        table_name="memberships",
        postgresql_where=sa.text("external_id IS NOT NULL AND status <> 'removed'"),
    )
    op.drop_index(
        "uq_memberships_email_role",
        table_name="memberships",
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("email IS NOT NULL AND status <> 'removed'"),
    )
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_school_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_org_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(
        "uq_classes_active_code",
        table_name="classes",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_classes_school_id"), table_name="classes")
    op.drop_table("classes")
    op.drop_index(op.f("ix_schools_org_id"), table_name="schools")
    op.drop_table("schools")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_usage_rollups_grade_subject_school_id_day"),
        table_name="usage_rollups",
        postgresql_include=["teacher_id", "plans_created", "sessions_run", "assessments_graded"],
    )
    op.drop_table("usage_rollups")
    op.drop_index(op.f("ix_student_rollups_student_id"), table_name="student_rollups")
    op.drop_index(op.f("ix_student_rollups_school_id_start_date"), table_name="student_rollups")
    op.drop_index(op.f("ix_student_rollups_class_id"), table_name="student_rollups")
    op.drop_table("student_rollups")
    op.drop_table("source_changes")
    op.drop_index("ix_outgoing_mail_order", table_name="outgoing_mail")
    op.drop_table("outgoing_mail")
    op.drop_table("organisations")
    op.drop_index(
        op.f("ix_assignment_rollups_school_id_start_date"), table_name="assignment_rollups"
    )
    op.drop_index(op.f("ix_assignment_rollups_class_id"), table_name="assignment_rollups")
    op.drop_table("assignment_rollups")
    op.drop_table("assessments")
    op.drop_table("assessment_rollups")
