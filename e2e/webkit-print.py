"""Prints the HTML on standard input with WebKitGTK: webkit-print.py A4|Letter FILE.pdf

Like react-native-html-to-pdf on iOS, it lays the page out in a view of no size, and prints as soon as it has loaded.
"""
import pathlib
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2

paper, path = sys.argv[1:]
setup = Gtk.PageSetup()
setup.set_paper_size(Gtk.PaperSize.new({"A4": Gtk.PAPER_NAME_A4, "Letter": Gtk.PAPER_NAME_LETTER}[paper]))
for set_margin in (setup.set_top_margin, setup.set_right_margin, setup.set_bottom_margin, setup.set_left_margin):
    set_margin(42, Gtk.Unit.POINTS)

settings = Gtk.PrintSettings()
settings.set_printer("Print to File")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, pathlib.Path(path).resolve().as_uri())

view = WebKit2.WebView()
operation = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
operation.connect("failed", lambda _, error: sys.exit(error.message))
operation.connect("finished", lambda _: Gtk.main_quit())
view.connect("load-changed", lambda _, event: event == WebKit2.LoadEvent.FINISHED and operation.print_())
view.load_html(sys.stdin.buffer.read().decode())
Gtk.main()
