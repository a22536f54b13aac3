// One WebKitGTK window with no stored data, run by gjs. It plays the device: its position, network, camera and files.
// Each line of input is a command, `{name, value}`. Each line of output names an event or a finished command.
import GLib from 'gi://GLib';
import Gio from 'gi://Gio';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';

const { width, height, locale, timezoneId, url } = JSON.parse(ARGV[0]);

Gtk.init(null);
const storage = WebKit.WebsiteDataManager.new_ephemeral();
storage.set_network_proxy_settings(WebKit.NetworkProxyMode.NO_PROXY, null);
const context = new WebKit.WebContext({ websiteDataManager: storage, timeZoneOverride: timezoneId });
context.set_preferred_languages([locale]);
const view = new WebKit.WebView({
  webContext: context,
  settings: new WebKit.Settings({
    enableDeveloperExtras: true,
    enableMediaStream: true,
    enableMockCaptureDevices: true,
    hardwareAccelerationPolicy: WebKit.HardwareAccelerationPolicy.NEVER,
  }),
});

const receiver = context.get_geolocation_manager();
let position = null;
let chooser = null;

function reportPosition() {
  if (!position) return;
  receiver.update_position(
    WebKit.GeolocationPosition.new(position.latitude, position.longitude, position.accuracy),
  );
}

// A handler that answers true stands in for WebKit's own dialog or service.
const handle = (source, signal, handler) =>
  source.connect(signal, (_, request) => {
    handler(request);
    return true;
  });

handle(receiver, 'start', reportPosition);
handle(view, 'permission-request', (request) => request.allow());
handle(view, 'run-file-chooser', (request) => {
  chooser = request;
  print('filechooser');
});
handle(view, 'script-dialog', (dialog) => dialog.confirm_set_confirmed(true));

const COMMANDS = {
  setGeolocation(next) {
    position = next;
    reportPosition();
  },
  setFiles: (paths) => chooser.select_files(paths),
};

const input = new Gio.DataInputStream({ baseStream: new Gio.UnixInputStream({ fd: 0 }) });

function readCommand() {
  input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_, result) => {
    const [line] = input.read_line_finish_utf8(result);
    if (line === null) {
      Gtk.main_quit();
      return;
    }
    const { name, value } = JSON.parse(line);
    COMMANDS[name](value);
    print(name);
    readCommand();
  });
}

const frame = new Gtk.Window({ defaultWidth: width, defaultHeight: height, decorated: false, child: view });
frame.show_all();
view.grab_focus();
view.connect('load-changed', (_, stage) => stage === WebKit.LoadEvent.FINISHED && print('loaded'));
view.load_uri(url);
readCommand();
Gtk.main();
