<resources>
    <string name="app_name">Railsight</string>
</resources>
