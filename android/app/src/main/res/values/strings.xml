<resources>
  <string name="app_name">Laneside</string>
</resources>
