from sqlalchemy import func, select

from clasp.discover.planner import plan_for_filter_values

SELECT_PLAN_CACHE_MODE = select(func.current_setting("plan_cache_mode"))


def test_planner_settings_apply_in_the_session_of_a_get_request(runtime):
    with runtime.create_autocommit_session() as session, plan_for_filter_values(session):
        assert session.scalar(SELECT_PLAN_CACHE_MODE) == "force_custom_plan"


def test_planner_settings_end_with_the_block(runtime):
    with runtime.create_autocommit_session() as session:
        with plan_for_filter_values(session):
            pass

        assert session.scalar(SELECT_PLAN_CACHE_MODE) == "auto"
