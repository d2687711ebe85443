<resources>
    <string name="app_name">파도</string>
</resources>
