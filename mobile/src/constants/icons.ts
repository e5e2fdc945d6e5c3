// One import per icon: the package's index would put all of Lucide in the bundle.
import add from 'lucide-react-native/icons/plus'
import alert from 'lucide-react-native/icons/circle-alert'
import arrowDown from 'lucide-react-native/icons/arrow-down'
import arrowRight from 'lucide-react-native/icons/arrow-right'
import arrowUp from 'lucide-react-native/icons/arrow-up'
import assign from 'lucide-react-native/icons/user-plus'
import back from 'lucide-react-native/icons/arrow-left'
import battery from 'lucide-react-native/icons/battery-medium'
import bell from 'lucide-react-native/icons/bell'
import calendar from 'lucide-react-native/icons/calendar'
import camera from 'lucide-react-native/icons/camera'
import chart from 'lucide-react-native/icons/chart-column'
import check from 'lucide-react-native/icons/check'
import checkCircle from 'lucide-react-native/icons/circle-check'
import chevronDown from 'lucide-react-native/icons/chevron-down'
import chevronLeft from 'lucide-react-native/icons/chevron-left'
import chevronRight from 'lucide-react-native/icons/chevron-right'
import clock from 'lucide-react-native/icons/clock'
import close from 'lucide-react-native/icons/x'
import cloudCheck from 'lucide-react-native/icons/cloud-check'
import cloudOff from 'lucide-react-native/icons/cloud-off'
import cloudUpload from 'lucide-react-native/icons/cloud-upload'
import company from 'lucide-react-native/icons/building'
import copy from 'lucide-react-native/icons/copy'
import download from 'lucide-react-native/icons/download'
import external from 'lucide-react-native/icons/external-link'
import file from 'lucide-react-native/icons/file-text'
import filter from 'lucide-react-native/icons/list-filter'
import flag from 'lucide-react-native/icons/flag'
import frame from 'lucide-react-native/icons/maximize'
import image from 'lucide-react-native/icons/image'
import info from 'lucide-react-native/icons/info'
import inspect from 'lucide-react-native/icons/clipboard-check'
import key from 'lucide-react-native/icons/key-round'
import layers from 'lucide-react-native/icons/layers'
import line from 'lucide-react-native/icons/route'
import list from 'lucide-react-native/icons/list'
import locate from 'lucide-react-native/icons/locate-fixed'
import locateOff from 'lucide-react-native/icons/locate-off'
import lock from 'lucide-react-native/icons/lock'
import mail from 'lucide-react-native/icons/mail'
import map from 'lucide-react-native/icons/map'
import minus from 'lucide-react-native/icons/minus'
import more from 'lucide-react-native/icons/ellipsis'
import navigation from 'lucide-react-native/icons/navigation'
import pause from 'lucide-react-native/icons/pause'
import pencil from 'lucide-react-native/icons/pencil'
import phone from 'lucide-react-native/icons/phone'
import pin from 'lucide-react-native/icons/map-pin'
import play from 'lucide-react-native/icons/play'
import pole from 'lucide-react-native/icons/utility-pole'
import radio from 'lucide-react-native/icons/radio'
import refresh from 'lucide-react-native/icons/refresh-cw'
import search from 'lucide-react-native/icons/search'
import select from 'lucide-react-native/icons/list-checks'
import send from 'lucide-react-native/icons/send'
import server from 'lucide-react-native/icons/server'
import settings from 'lucide-react-native/icons/settings'
import shield from 'lucide-react-native/icons/shield-check'
import signOut from 'lucide-react-native/icons/log-out'
import sort from 'lucide-react-native/icons/arrow-up-down'
import spreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import substation from 'lucide-react-native/icons/zap'
import swap from 'lucide-react-native/icons/arrow-left-right'
import trash from 'lucide-react-native/icons/trash'
import undo from 'lucide-react-native/icons/undo-2'
import upload from 'lucide-react-native/icons/upload'
import user from 'lucide-react-native/icons/user'
import users from 'lucide-react-native/icons/users'
import warning from 'lucide-react-native/icons/triangle-alert'
import wrench from 'lucide-react-native/icons/wrench'
import zoomIn from 'lucide-react-native/icons/zoom-in'
import zoomOut from 'lucide-react-native/icons/zoom-out'

export const ICONS = {
  add,
  alert,
  arrowDown,
  arrowRight,
  arrowUp,
  assign,
  back,
  battery,
  bell,
  calendar,
  camera,
  chart,
  check,
  checkCircle,
  chevronDown,
  chevronLeft,
  chevronRight,
  clock,
  close,
  cloudCheck,
  cloudOff,
  cloudUpload,
  company,
  copy,
  download,
  external,
  file,
  filter,
  flag,
  frame,
  image,
  info,
  inspect,
  key,
  layers,
  line,
  list,
  locate,
  locateOff,
  lock,
  mail,
  map,
  minus,
  more,
  navigation,
  pause,
  pencil,
  phone,
  pin,
  play,
  pole,
  radio,
  refresh,
  search,
  select,
  send,
  server,
  settings,
  shield,
  signOut,
  sort,
  spreadsheet,
  substation,
  swap,
  trash,
  undo,
  upload,
  user,
  users,
  warning,
  wrench,
  zoomIn,
  zoomOut
}

export type IconName = keyof typeof ICONS
