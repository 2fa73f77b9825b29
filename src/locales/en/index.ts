import accessCodes from './accessCodes.json';
import assessmentBuilder from './assessmentBuilder.json';
import assessments from './assessments.json';
import assign from './assign.json';
import auth from './auth.json';
import classEditor from './classEditor.json';
import classes from './classes.json';
import common from './common.json';
import dashboard from './dashboard.json';
import gradebook from './gradebook.json';
import home from './home.json';
import insights from './insights.json';
import media from './media.json';
import notifications from './notifications.json';
import planEditor from './planEditor.json';
import plans from './plans.json';
import readiness from './readiness.json';
import reports from './reports.json';
import revise from './revise.json';
import roster from './roster.json';
import rosterImport from './rosterImport.json';
import schools from './schools.json';
import settings from './settings.json';
import study from './study.json';
import viewer from './viewer.json';
import whiteboard from './whiteboard.json';

export const en = {
  accessCodes,
  assessmentBuilder,
  assessments,
  assign,
  auth,
  classEditor,
  classes,
  common,
  dashboard,
  gradebook,
  home,
  insights,
  media,
  notifications,
  planEditor,
  plans,
  readiness,
  reports,
  revise,
  roster,
  rosterImport,
  schools,
  settings,
  study,
  viewer,
  whiteboard,
};
