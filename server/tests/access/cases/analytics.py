from sunslate.schools.models import MANAGER_ROLES, Role
from tests.access.scenario import CLASS_TEACHER, Target, define_access, select_school_actors
from tests.support.assessment_factories import create_assessment
from tests.support.factories import create_assignment, create_published_plan

DASHBOARD_READERS = select_school_actors(*MANAGER_ROLES, Role.VIEWER)
CLASS_READERS = DASHBOARD_READERS | CLASS_TEACHER
QUESTIONS_PATH = "/analytics/assignments/{assignment_id}/assessments/{assessment_id}/questions"


def define_dashboard_access(path):
    @define_access(f"GET {path}", Target.RECORD, DASHBOARD_READERS)
    def build_request(scenario):
        return {"path": f"{path}?schoolId={scenario.school.id}"}


def define_class_access(path, allowed=CLASS_READERS):
    @define_access(f"GET {path}", Target.RECORD, allowed)
    def build_request(scenario):
        return {
            "path": path.format(class_id=scenario.school_class.id, student_id=scenario.student.id)
        }


def define_assignment_access(route, allowed=CLASS_READERS):
    @define_access(route, Target.RECORD, allowed)
    def build_request(scenario):
        plan = create_published_plan(scenario.teacher)
        path = route.split()[1].format(
            assignment_id=create_assignment(plan, scenario.school_class).id,
            assessment_id=create_assessment(plan).id,
        )
        return {"path": path}


define_dashboard_access("/analytics/filters")
define_dashboard_access("/analytics/performance")
define_dashboard_access("/analytics/performance.csv")
define_dashboard_access("/analytics/at-risk")
define_dashboard_access("/analytics/usage")
define_dashboard_access("/analytics/teachers")
define_dashboard_access("/analytics/teachers.csv")
define_class_access("/analytics/classes/{class_id}")
define_class_access("/analytics/classes/{class_id}/students.csv")
define_class_access("/analytics/classes/{class_id}/assessments.csv")
define_class_access("/analytics/students/{student_id}")
define_class_access("/analytics/students/{student_id}/assignments.csv")
define_class_access("/classes/{class_id}/readiness", CLASS_TEACHER)
define_assignment_access(f"GET {QUESTIONS_PATH}")
define_assignment_access(f"GET {QUESTIONS_PATH}.csv")
define_assignment_access("POST /assignments/{assignment_id}/reminders", CLASS_TEACHER)
