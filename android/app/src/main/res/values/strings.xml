<resources>
  <string name="app_name">Linkloupe</string>
  <string name="share_label">Check with Linkloupe</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <!-- expo-sharing announces a share with a URL of this scheme. -->
  <string name="share_into_scheme" translatable="false">linkloupe</string>
</resources>
